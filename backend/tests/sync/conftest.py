import pytest


@pytest.fixture
def device(device):
    """A device whose seller has the default session and customer."""
    device.push_parents()
    return device


@pytest.fixture
def cursor(device):
    return device.sync_records()["cursor"]
