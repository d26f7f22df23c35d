def test_unknown_route_has_the_error_shape(guest_client):
    assert guest_client.get("/api/v1/unknown").json() == {
        "code": "not_found",
        "message": "Not found.",
        "params": {},
        "fields": [],
    }


def test_malformed_json_is_refused(guest_client):
    response = guest_client.post("/api/v1/auth/request-code", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_oversized_body_is_refused(guest_client):
    response = guest_client.post("/api/v1/auth/request-code", {"email": "a" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_health_runs_no_query(guest_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        guest_client.get("/api/v1/health")
