"""A test client that checks every JSON response against the OpenAPI schema."""

import functools
import re

from drf_spectacular.generators import SchemaGenerator
from jsonschema import Draft202012Validator
from rest_framework.test import APIClient


@functools.cache
def get_openapi_schema():
    return SchemaGenerator(urlconf="config.urls").get_schema(public=True)


def validate_response(response, method):
    schema = get_openapi_schema()
    path = "/" + re.sub(r"<\w+:(\w+)>", r"{\1}", response.resolver_match.route)
    operation = schema["paths"].get(path, {}).get(method.lower())
    if operation is None:
        return
    status = "4XX" if 400 <= response.status_code < 500 else str(response.status_code)
    content = operation["responses"].get(status, {}).get("content", {})
    if "application/json" in content:
        body_schema = {**content["application/json"]["schema"], "components": schema["components"]}
        Draft202012Validator(body_schema).validate(response.json())


class ValidatingClient(APIClient):
    def __init__(self, user=None):
        super().__init__()
        if user:
            # No token is used, so that a test can move the clock past a token's expiry.
            self.force_authenticate(user)

    def request(self, **request):
        response = super().request(**request)
        if response.get("Content-Type") == "application/json":
            validate_response(response, request["REQUEST_METHOD"])
        return response
