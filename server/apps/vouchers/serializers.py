from rest_framework import serializers


class VoucherCodeSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)
