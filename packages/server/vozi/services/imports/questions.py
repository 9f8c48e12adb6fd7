"""The choices that a file leaves to the organizer."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from hashlib import sha256

from vozi.schemas.imports import (
    ImportColumn,
    ImportOptionOutput,
    ImportQuestionKind,
    ImportQuestionOutput,
)


class AnswerRequiredError(Exception):
    """No row can be read until the last question has an answer."""


@dataclass
class Questionnaire:
    """Records each question that reading a file raises, and looks up its stored answer."""

    answers: Mapping[str, str]
    questions: list[ImportQuestionOutput] = field(default_factory=list)

    def ask_question(
        self,
        kind: ImportQuestionKind,
        labels_by_value: Mapping[str, str],
        subject: str = "",
        column: ImportColumn | None = None,
        default: str | None = None,
    ) -> str | None:
        question_id = sha256(f"{kind}/{column}/{subject}".encode()).hexdigest()
        answer = self.answers.get(question_id)
        question = ImportQuestionOutput(
            id=question_id,
            kind=kind,
            subject=subject,
            column=column,
            options=[
                ImportOptionOutput(value=value, label=label)
                for value, label in labels_by_value.items()
            ],
            answer=answer if answer in labels_by_value else default,
        )
        self.questions.append(question)
        return question.answer


def require_answer(answer: str | None) -> str:
    if answer is None:
        raise AnswerRequiredError
    return answer
