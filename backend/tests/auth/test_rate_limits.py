from collections import Counter

from sqlalchemy.orm import Session

from dibsbook.auth.models import AttemptLog
from tests.support.client import PASSWORD, generate_email, get_error
from tests.support.processes import map_in_parallel

RATE_LIMITED = (429, "rate_limited")
HOUR_SECONDS = 3600


def count_parallel_statuses(send_request, request_count):
    responses = map_in_parallel(lambda _: send_request(), range(request_count))
    return Counter(response.status_code for response in responses)


def backdate_attempts(engine, email, action, seconds):
    with Session(engine) as session, session.begin():
        log = session.get_one(AttemptLog, (email, action))
        log.attempt_times = [time - seconds for time in log.attempt_times]


def post_from_ip(api, client_ip, path="/auth/code"):
    headers = {"X-Forwarded-For": client_ip, "X-Forwarded-Proto": "https"}
    return api.post(path, json={"email": generate_email(), "code": "000000"}, headers=headers)


def test_address_gets_five_codes_an_hour(api, email):
    assert count_parallel_statuses(lambda: api.request_code(email), 8) == {204: 5, 429: 3}


def test_retry_after_is_the_rest_of_the_window(api, engine, email):
    count_parallel_statuses(lambda: api.request_code(email), 5)
    backdate_attempts(engine, email, "code", HOUR_SECONDS - 600)
    assert 540 < int(api.request_code(email).headers["Retry-After"]) <= 600


def test_address_gets_ten_codes_a_day(api, engine, email):
    for _ in range(2):
        assert count_parallel_statuses(lambda: api.request_code(email), 5) == {204: 5}
        backdate_attempts(engine, email, "code", HOUR_SECONDS)
    assert get_error(api.request_code(email)) == RATE_LIMITED


def test_address_gets_ten_wrong_passwords(api, email):
    statuses = count_parallel_statuses(lambda: api.verify_credentials(email, password="wrong"), 13)
    assert statuses == {401: 10, 429: 3}


def test_password_limit_lasts_fifteen_minutes(api, engine, device, email):
    device.set_password()
    count_parallel_statuses(lambda: api.verify_credentials(email, password="wrong"), 10)
    backdate_attempts(engine, email, "password", 14 * 60)
    assert get_error(api.verify_credentials(email, password=PASSWORD)) == RATE_LIMITED
    backdate_attempts(engine, email, "password", 60)
    assert api.verify_credentials(email, password=PASSWORD).status_code == 200


def test_correct_passwords_are_not_counted(api, device, email):
    device.set_password()
    statuses = {api.verify_credentials(email, password=PASSWORD).status_code for _ in range(11)}
    assert statuses == {200}


def test_password_limit_does_not_block_a_code(api, email):
    count_parallel_statuses(lambda: api.verify_credentials(email, password="wrong"), 11)
    assert api.verify_credentials(email, code=api.receive_code(email)).status_code == 200


def test_code_limit_per_ip_is_shared_by_workers(start_api):
    first_api, second_api = (start_api(code_limit_per_ip_per_hour=1) for _ in range(2))
    assert post_from_ip(first_api, "192.0.2.1").status_code == 204
    assert get_error(post_from_ip(second_api, "192.0.2.1")) == RATE_LIMITED
    assert post_from_ip(second_api, "192.0.2.2").status_code == 204


def test_verification_is_limited_per_ip(start_api):
    api = start_api(verify_limit_per_ip_per_hour=1)
    assert post_from_ip(api, "192.0.2.3", "/auth/verify").status_code == 401
    assert get_error(post_from_ip(api, "192.0.2.3", "/auth/verify")) == RATE_LIMITED


def test_forwarded_ip_from_an_untrusted_peer_is_ignored(start_api, settings):
    api = start_api(
        uvicorn_options={"forwarded_allow_ips": []},
        redis_key_prefix=f"{settings['redis_key_prefix']}-untrusted",
        code_limit_per_ip_per_hour=1,
    )
    assert post_from_ip(api, "192.0.2.4").status_code == 204
    assert get_error(post_from_ip(api, "192.0.2.5")) == RATE_LIMITED
