from typing import Any

from rest_framework import serializers

from apps.common.interests import Interest
from apps.common.localization import Language


class EmailAddressField(serializers.EmailField):
    """An address in lowercase, the form in which accounts are stored."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        # A Turkish keyboard capitalises a leading i as İ.
        address = super().to_internal_value(data).replace("İ", "i").lower()
        # Django's validator accepts quotes, which give one mailbox many addresses, and the
        # dotless ı, which its mail backend encodes into an undeliverable address.
        local_part = address.rpartition("@")[0]
        if '"' in local_part or not local_part.isascii():
            self.fail("invalid")
        return address


class EmailSerializer(serializers.Serializer):
    email = EmailAddressField()


class VerifyCodeSerializer(EmailSerializer):
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class AccountChangesSerializer(serializers.Serializer):
    display_name = serializers.CharField(max_length=60, required=False)
    language = serializers.ChoiceField(Language.values, required=False)
    interests = serializers.ListField(
        child=serializers.ChoiceField(Interest.values), max_length=len(Interest), required=False
    )
    notify_email = serializers.BooleanField(required=False)
    weekly_digest = serializers.BooleanField(required=False)
    contest_notify = serializers.BooleanField(required=False)

    def validate_interests(self, interests: list[str]) -> list[str]:
        return list(dict.fromkeys(interests))
