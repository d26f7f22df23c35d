from datetime import timedelta

import pytest
from django.db.models import DateTimeField, F
from django.forms import model_to_dict

from apps.accounts.models import User
from apps.businesses.models import Business, Membership
from apps.common.compiled_queries import CompiledQuery, Parameter

pytestmark = pytest.mark.django_db

BUSINESS_BY_ID = Business.objects.filter(id=Parameter("id"))


def test_rows_equal_those_of_the_orm(business):
    columns = ("created_at", "opening_hours", "meal_helper_on", "lat", "paid_until")
    query = CompiledQuery(BUSINESS_BY_ID.values_list(*columns))

    rows = query.fetch_rows(id=business.id)

    assert list(map(tuple, rows)) == list(Business.objects.values_list(*columns))


def test_instance_equals_that_of_the_orm(business):
    instance = CompiledQuery(BUSINESS_BY_ID).fetch_first_instance(id=business.id)

    assert model_to_dict(instance) == model_to_dict(Business.objects.get())


def test_each_execution_uses_its_own_values(business):
    query = CompiledQuery(BUSINESS_BY_ID)

    assert query.fetch_first_instance(id=business.id) == business
    assert query.fetch_first_instance(id="unknown") is None


def test_value_is_never_read_as_sql(business):
    assert CompiledQuery(BUSINESS_BY_ID).fetch_instances(id="' OR ''='") == []


def test_time_parameter_compares_like_a_filter_value(business):
    query = CompiledQuery(
        Business.objects.filter(created_at__lte=Parameter("time", DateTimeField()))
    )

    assert query.fetch_instances(time=business.created_at) == [business]
    assert query.fetch_instances(time=business.created_at - timedelta(microseconds=1)) == []


def test_related_instance_needs_no_further_query(business, owner, django_assert_num_queries):
    memberships = Membership.objects.filter(user_id=Parameter("user_id"))
    query = CompiledQuery(memberships.select_related("business").only("business__name"))

    with django_assert_num_queries(1):
        assert query.fetch_first_instance(user_id=owner.id).business.name == business.name


def test_annotation_becomes_an_attribute(business):
    query = CompiledQuery(BUSINESS_BY_ID.annotate(title=F("name")))

    assert query.fetch_first_instance(id=business.id).title == business.name


def test_saving_an_instance_updates_its_row(owner):
    user = CompiledQuery(User.objects.filter(id=Parameter("id"))).fetch_first_instance(id=owner.id)
    user.display_name = "Ece"

    user.save()

    assert User.objects.get(id=owner.id).display_name == "Ece"
