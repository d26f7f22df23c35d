from typing import Any

import phonenumbers
from rest_framework import serializers

DEFAULT_REGION = "TR"
TURKISH_COUNTRY_CODE = 90
TURKISH_NUMBER_LENGTH = 10


def _is_complete_turkish_number(number: phonenumbers.PhoneNumber) -> bool:
    """Accept a prefix that the library's data lacks, as the app's form does before it queues."""
    digit_count = len(str(number.national_number))
    return number.country_code == TURKISH_COUNTRY_CODE and digit_count == TURKISH_NUMBER_LENGTH


class PhoneNumberField(serializers.CharField):
    """Accepts a number as people write it and validates to E.164."""

    default_error_messages = {"invalid_phone": "The value is not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), DEFAULT_REGION)
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        if not (phonenumbers.is_valid_number(number) or _is_complete_turkish_number(number)):
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
