import pytest

from tests.routes.sample_city import create_sample_city


@pytest.fixture
def city(db):
    return create_sample_city()
