import re
from dataclasses import dataclass
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from dibsbook.auth.codes import CODE_LIFETIME_MINUTES

templates = Environment(
    loader=PackageLoader("dibsbook.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


@dataclass(frozen=True)
class MailText:
    language_tag: str
    subject: str
    heading: str
    instruction: str
    warning: str


TEXTS_BY_LANGUAGE = {
    "en": MailText(
        language_tag="en",
        subject="{code} is your Dibsbook code",
        heading="Your code",
        instruction=(
            f"Enter it in Dibsbook within {CODE_LIFETIME_MINUTES} minutes. It works only once."
        ),
        warning="Never share this code. If you didn't ask for it, you can ignore this email.",
    ),
    "es": MailText(
        language_tag="es",
        subject="{code} es tu código de Dibsbook",
        heading="Tu código",
        instruction=(
            f"Escríbelo en Dibsbook en los próximos {CODE_LIFETIME_MINUTES} minutos. "
            "Solo sirve una vez."
        ),
        warning="No compartas este código con nadie. Si no lo pediste, ignora este correo.",
    ),
    "pt": MailText(
        language_tag="pt-BR",
        subject="{code} é o seu código do Dibsbook",
        heading="Seu código",
        instruction=(
            f"Digite no Dibsbook em até {CODE_LIFETIME_MINUTES} minutos. Ele só vale uma vez."
        ),
        warning="Não compartilhe este código. Se você não o pediu, ignore este e-mail.",
    ),
}


def build_code_mail(code: str, language_tag: str | None) -> EmailMessage:
    language = re.split("[-_]", language_tag or "")[0].lower()
    text = TEXTS_BY_LANGUAGE.get(language, TEXTS_BY_LANGUAGE["en"])

    message = EmailMessage()
    # With the code in the subject, the seller can read it from the notification.
    message["Subject"] = text.subject.format(code=code)
    message["Auto-Submitted"] = "auto-generated"
    plain_text = templates.get_template("code.txt").render(code=code, text=text)
    html = templates.get_template("code.html").render(code=code, text=text)
    message.set_content(plain_text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
