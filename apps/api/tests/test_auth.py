import asyncio
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from palmares.auth.hashing import calculate_keyed_hash
from palmares.auth.models import RateLimitModel, SessionModel, SignInCodeModel
from tests.support.accounts import generate_email


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def request_code(client, mailer, email):
    async def request_code():
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        return mailer.codes[email]

    return request_code


@pytest.fixture
def verify_code(client, email):
    return lambda code: client.post("/auth/verify", json={"email": email, "code": code})


async def test_first_sign_in_creates_a_user_with_no_display_name(request_code, verify_code, email):
    response = await verify_code(await request_code())

    user = response.json()["user"]
    assert (user["authId"], user["displayName"]) == (email, None)


async def test_email_case_does_not_make_a_second_account(client, mailer, sign_in):
    account = await sign_in()
    await client.post("/auth/code", json={"email": account.email.upper()})

    body = {"email": account.email.upper(), "code": mailer.codes[account.email]}
    response = await client.post("/auth/verify", json=body)

    assert response.json()["user"]["id"] == account.id


async def test_code_response_is_the_same_with_and_without_an_account(client, sign_in, email):
    account = await sign_in()

    known = await client.post("/auth/code", json={"email": account.email})
    unknown = await client.post("/auth/code", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example.com\r\nBcc: ben@example.com",
        "=?utf-8?q?ben?=@example.com",
        "=?utf-8?q?ana=0d=0a?=@example.com",
    ],
)
async def test_malformed_email_is_refused(client, email):
    response = await client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_email")


async def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(failure_count)))

    response = await verify_code(code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_lasts_ten_minutes(
    request_code, verify_code, execute, age_minutes, expected_status
):
    code = await request_code()
    expires_at = SignInCodeModel.expires_at - timedelta(minutes=age_minutes)
    await execute(update(SignInCodeModel).values(expires_at=expires_at))

    response = await verify_code(code)

    assert response.status_code == expected_status


async def test_resend_replaces_the_previous_code(request_code, verify_code):
    first_code = await request_code()
    second_code = await request_code()

    assert (await verify_code(first_code)).json()["code"] == "invalid_code"
    assert (await verify_code(second_code)).status_code == 200


async def test_stored_code_is_a_hash(request_code, execute, settings, email):
    code = await request_code()

    email_hash = calculate_keyed_hash(settings, email)
    rows = await execute(select(SignInCodeModel.code_hash).filter_by(email_hash=email_hash))

    assert rows.scalar_one() not in (code, calculate_keyed_hash(settings, code))


async def test_sixth_code_for_an_email_is_refused(client, request_code, email):
    for _ in range(5):
        await request_code()

    response = await client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_rate_limit_resets_after_its_window(client, request_code, execute, email):
    for _ in range(5):
        await request_code()
    await execute(update(RateLimitModel).values(expires_at=func.now()))

    response = await client.post("/auth/code", json={"email": email})

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("path", "setting"),
    [
        ("/auth/code", "code_request_limit_per_address"),
        ("/auth/verify", "verification_limit_per_address"),
        ("/leagues/join", "join_limit_per_address"),
    ],
)
async def test_rate_limit_counts_each_address_separately(create_client, sign_in, path, setting):
    account = await sign_in()

    async def post_from(address):
        async with create_client(address, **{setting: 1}) as client:
            body = {"email": generate_email(), "code": "000000"}
            return await client.post(path, json=body, headers=account.headers)

    responses = [await post_from(address) for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")]

    assert [response.status_code == 429 for response in responses] == [False, True, False]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:2::1", "2001:db8:0:3::1", 204),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 204),
    ],
)
async def test_ipv6_addresses_share_a_rate_limit_only_within_a_subnet(
    create_client, first_address, second_address, expected_status
):
    async def request_code_from(address):
        async with create_client(address, code_request_limit_per_address=1) as client:
            return await client.post("/auth/code", json={"email": generate_email()})

    await request_code_from(first_address)

    assert (await request_code_from(second_address)).status_code == expected_status


async def test_sign_out_revokes_only_its_own_session(client, sign_in):
    phone = await sign_in()
    tablet = await sign_in(email=phone.email)

    await client.post("/auth/sign-out", headers=phone.headers)

    assert (await client.get("/me", headers=phone.headers)).status_code == 401
    assert (await client.get("/me", headers=tablet.headers)).status_code == 200


async def test_token_signed_with_another_key_is_refused(client, sign_in):
    account = await sign_in()
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 64, "HS256"), "HS256")

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_expired_session_is_refused(client, sign_in, execute):
    account = await sign_in()
    await execute(update(SessionModel).filter_by(user_id=account.id).values(expires_at=func.now()))

    response = await client.get("/me", headers=account.headers)

    assert response.status_code == 401


async def test_use_extends_a_session(client, sign_in, execute):
    account = await sign_in()
    expires_at = func.now() + timedelta(days=1)
    await execute(update(SessionModel).filter_by(user_id=account.id).values(expires_at=expires_at))

    await client.get("/me", headers=account.headers)

    rows = await execute(
        select(SessionModel.expires_at - func.now()).where(SessionModel.user_id == account.id)
    )
    assert rows.scalar_one() > timedelta(days=179)
