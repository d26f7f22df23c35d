from typing import Any

import phonenumbers
from rest_framework import serializers

DEFAULT_REGION = "TR"


class PhoneNumberField(serializers.CharField):
    """Accepts a number as people write it and validates to E.164."""

    default_error_messages = {"invalid_phone": "The value is not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), DEFAULT_REGION)
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        # Checks the length only, so that a prefix newer than the library's data is accepted.
        if not phonenumbers.is_possible_number(number):
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
