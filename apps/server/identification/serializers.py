from typing import Any

from rest_framework import serializers

MAX_QUERY_LENGTH = 200


class IdentifySerializer(serializers.Serializer[Any]):
    photo = serializers.FileField(
        required=False, help_text="A JPEG of at most 5 MB and 25 megapixels."
    )
    query = serializers.CharField(
        required=False, max_length=MAX_QUERY_LENGTH, help_text="A typed name, in place of `photo`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs:
            raise serializers.ValidationError("Send either photo or query.", code="required")
        if len(attrs) > 1:
            raise serializers.ValidationError("Send either photo or query, not both.")
        return attrs


class MatchSerializer(serializers.Serializer[Any]):
    distillery = serializers.CharField()
    expression = serializers.CharField(allow_blank=True)
    ageYears = serializers.IntegerField(source="age_years", allow_null=True)
    bottling = serializers.CharField(allow_null=True)
    region = serializers.CharField(allow_null=True)
    cask = serializers.CharField(allow_null=True)
    abv = serializers.FloatField(allow_null=True)
    bottler = serializers.CharField(allow_null=True)
    vintage = serializers.IntegerField(allow_null=True)
    volumeMl = serializers.IntegerField(source="volume_ml", allow_null=True)
    catalogId = serializers.CharField(source="catalog_id", allow_null=True)
    confidence = serializers.FloatField(min_value=0, max_value=1)
    matchedDetails = serializers.ListField(source="matched_details", child=serializers.CharField())


class IdentifyResultSerializer(serializers.Serializer[Any]):
    matches = MatchSerializer(many=True)
