import pytest

from devices.models import Device
from devices.tests.builders import CODE


@pytest.fixture
def device(db):
    return Device.objects.create(code=CODE)


@pytest.fixture(autouse=True)
def configure_mail(settings):
    settings.IS_MAIL_CONFIGURED = True
