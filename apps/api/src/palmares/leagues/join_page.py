"""The page behind a share link. It never queries the database, so it cannot confirm a guess."""

import re
from html import escape
from importlib.resources import files
from string import Template
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from palmares.leagues.service import JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, normalize_join_code
from palmares.services import AppSettings

JOIN_CODE_PATTERN = re.compile(f"[{JOIN_CODE_ALPHABET}]{{{JOIN_CODE_LENGTH}}}")
PAGE = Template(files("palmares.leagues").joinpath("join_page.html").read_text("utf-8"))
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}
INVITATION_TEXTS = {
    "en": {
        "title": "There is a seat for you at the table",
        "action": "Join the league",
        "help": "If the button does nothing, install Palmarés and join with this code.",
    },
    "es": {
        "title": "Hay un sitio para ti en la mesa",
        "action": "Unirme a la liga",
        "help": "Si el botón no hace nada, instala Palmarés y únete con este código.",
    },
}
INVALID_LINK_TEXTS = {
    "en": {
        "title": "This link is incomplete",
        "action": "Open Palmarés",
        "help": "Ask whoever invited you for the league's 6-character code.",
    },
    "es": {
        "title": "Este enlace está incompleto",
        "action": "Abrir Palmarés",
        "help": "Pide el código de 6 caracteres de la liga a quien te invitó.",
    },
}

router = APIRouter()


@router.get("/join/{code}", include_in_schema=False)
async def get_join_page(
    code: str, settings: AppSettings, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    # Browsers list languages in order of preference.
    language_match = re.search(r"\b(en|es)\b", accept_language)
    language = language_match[1] if language_match else "en"
    values = {"language": language, "public_url": escape(str(settings.public_url).rstrip("/"))}
    code = normalize_join_code(code)
    # The pattern is also what keeps markup out of the page.
    if not JOIN_CODE_PATTERN.fullmatch(code):
        page = PAGE.substitute(values | INVALID_LINK_TEXTS[language], code="", path="")
        return HTMLResponse(page, 404, HEADERS)
    page = PAGE.substitute(values | INVITATION_TEXTS[language], code=code, path=f"join/{code}")
    return HTMLResponse(page, headers=HEADERS)
