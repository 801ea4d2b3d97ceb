from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert

from palmares.auth.codes import consume_code, generate_code, store_code
from palmares.auth.dependencies import CurrentUser
from palmares.auth.models import SessionModel, UserModel
from palmares.auth.rate_limits import RequestRateLimiter
from palmares.auth.schemas import CodeRequest, User, VerifyRequest, VerifyResponse
from palmares.auth.sessions import create_session_token, revoke_sessions
from palmares.database import DatabaseSession
from palmares.errors import ApiError, ErrorCode
from palmares.services import AppServices, AppSettings

router = APIRouter(prefix="/auth")


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
) -> None:
    await limiter.limit_by_address("code", settings.code_request_limit_per_address)
    await limiter.limit_by_key(f"code:email:{body.email}", settings.code_request_limit_per_email)
    code = generate_code()
    # Sending first means that a slow SMTP server holds no database connection, and that a failed
    # resend leaves the previous code valid.
    await services.mailer.send_code(body.email, code, body.locale)
    await store_code(session, settings, body.email, code)


@router.post("/verify")
async def verify_code(
    body: VerifyRequest,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
) -> VerifyResponse:
    await limiter.limit_by_address("verify", settings.verification_limit_per_address)
    if not await consume_code(session, settings, body.email, body.code):
        # The error would roll the attempt count back.
        await session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")

    users = await session.scalars(
        insert(UserModel)
        .values(auth_id=body.email, locale=body.locale)
        .on_conflict_do_update(index_elements=[UserModel.auth_id], set_={"locale": body.locale})
        .returning(UserModel)
    )
    user = users.one()
    token = await create_session_token(session, settings, user.id)
    return VerifyResponse(token=token, user=User.model_validate(user))


@router.post("/sign-out", status_code=204)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await revoke_sessions(session, SessionModel.id == user.session_id)
