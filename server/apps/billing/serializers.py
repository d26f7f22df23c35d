from datetime import date, timedelta

from rest_framework import serializers

from apps.billing.models import UpgradeStatus
from apps.common.city_time import get_city_today
from apps.common.content_fields import CalendarDateField

MAX_PAID_PERIOD = timedelta(days=5 * 366)


class UpgradeNoteSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=500, allow_blank=True)


class PaymentSerializer(serializers.Serializer):
    paid_until = CalendarDateField()

    def validate_paid_until(self, paid_until: date) -> date:
        today = get_city_today()
        if not today <= paid_until <= today + MAX_PAID_PERIOD:
            raise serializers.ValidationError(
                f"paid_until must be from {today} to {today + MAX_PAID_PERIOD}.",
                code="paid_until_out_of_range",
            )
        return paid_until


class UpgradeListQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(UpgradeStatus.values, default=UpgradeStatus.PENDING.value)
