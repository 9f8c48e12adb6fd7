import pytest

from dev.factories import create_event, create_member, create_stop, create_user
from tests.support.clients import get_error
from tests.support.photos import get_photo, get_stop_photo_path, upload_photo
from vozi.models.memberships import Role


@pytest.fixture(params=["profile", "stop"])
def upload(request, event, organizer):
    path = "/me/photo" if request.param == "profile" else get_stop_photo_path(create_stop(event))
    return upload_photo(organizer, path=path)


def test_member_of_the_event_reads_the_photo(rider, upload):
    assert get_photo(rider, upload).status_code == 200


def test_member_of_another_event_gets_404(upload):
    other_member = create_member(create_event(), Role.ORGANIZER)

    assert get_error(get_photo(other_member, upload)) == (404, "not_found")


def test_deactivated_member_gets_404(event, upload):
    member = create_member(event, Role.RIDER, active=False)

    assert get_error(get_photo(member, upload)) == (404, "not_found")


def test_user_without_an_event_reads_their_own_photo():
    user = create_user()

    assert get_photo(user, upload_photo(user)).status_code == 200
