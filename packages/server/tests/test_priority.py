from contextlib import suppress
from threading import Thread

from vozi.priority import PriorityGate

# Only a failing test waits this long.
TIMEOUT_SECONDS = 30


def start_waiting(gate):
    thread = Thread(target=gate.wait_for_changes, daemon=True)
    thread.start()
    return thread


def has_finished(thread, timeout_seconds=TIMEOUT_SECONDS):
    thread.join(timeout_seconds)
    return not thread.is_alive()


def test_work_waits_until_the_last_change_has_ended():
    gate = PriorityGate(max_deferral_seconds=2 * TIMEOUT_SECONDS)

    with gate.prioritize_change():
        with gate.prioritize_change():
            thread = start_waiting(gate)
        has_finished_early = has_finished(thread, timeout_seconds=0.05)

    assert not has_finished_early
    assert has_finished(thread)


def test_work_proceeds_during_a_change_that_exceeds_the_maximum_deferral():
    gate = PriorityGate(max_deferral_seconds=0.01)

    with gate.prioritize_change():
        assert has_finished(start_waiting(gate))


def test_failed_change_defers_nothing():
    gate = PriorityGate(max_deferral_seconds=2 * TIMEOUT_SECONDS)

    with suppress(RuntimeError), gate.prioritize_change():
        raise RuntimeError

    assert has_finished(start_waiting(gate))
