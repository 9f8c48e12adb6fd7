// A question about the file, answered from a list.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/inputs/SelectField';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { formatLocalizedDate } from '../../i18n/formats';
import type {
  ImportKind,
  ImportOption,
  ImportQuestion,
} from '../../services/api/types';
import { describeQuestion } from './importTexts';

interface QuestionFieldProps {
  kind: ImportKind;
  question: ImportQuestion;
  isDisabled: boolean;
  onAnswer: (value: string) => void;
}

export function QuestionField({
  kind,
  question,
  isDisabled,
  onAnswer,
}: QuestionFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  // `label` is the date that the order gives, or empty if it gives none.
  function buildDateOrderOption({
    value,
    label,
  }: ImportOption): Option<string> {
    return {
      value,
      label: t(
        value === 'day_first' ? 'imports.dayFirst' : 'imports.monthFirst',
      ),
      subtitle: label && formatLocalizedDate(label, 'full'),
    };
  }

  const label = describeQuestion(question, kind);
  const options =
    question.kind === 'date_order'
      ? question.options.map(buildDateOrderOption)
      : question.options;

  return (
    <>
      <SelectField
        label={label}
        value={options.find(({ value }) => value === question.answer)?.label}
        isDisabled={isDisabled}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        selectedValues={[question.answer]}
        emptyMessage={t('imports.noStops')}
        onSelect={onAnswer}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
