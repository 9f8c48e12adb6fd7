import pytest

from dev.factories import create_ride


@pytest.fixture
def ride(event, rider, driver):
    return create_ride(event, rider, driver)
