import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories import create_group, create_stop, create_vehicle


@pytest.mark.parametrize(
    ("create_record", "column"),
    [(create_stop, "name"), (create_group, "name"), (create_vehicle, "plate")],
)
def test_database_refuses_a_duplicate(event, create_record, column):
    create_record(event, **{column: "A"})

    with pytest.raises(IntegrityError):
        create_record(event, **{column: "A"})
