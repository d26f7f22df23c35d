from rest_framework import serializers

from apps.common.fields import IdField


class NotificationIdsSerializer(serializers.Serializer):
    notification_ids = serializers.ListField(child=IdField(), max_length=100)


class NewestNotificationSerializer(serializers.Serializer):
    newest_notification_id = IdField()
