from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema
from flask import render_template, request

from ransel.auth.guard import allow_anonymous, get_current_user
from ransel.core.errors import BusinessRuleError, UnauthorizedError
from ransel.core.rate_limits import consume_daily_limit
from ransel.core.request import get_session
from ransel.core.translations import Translator
from ransel.mail import links, tasks
from ransel.mail.transport import configure_mail

# The pages behind the links in e-mail. Mail scanners open links, so only a POST changes anything.
pages = APIBlueprint("pages", __name__, enable_openapi=False)

blueprint = APIBlueprint("mail", __name__)
blueprint.register_blueprint(pages)
blueprint.record_once(lambda state: configure_mail(state.app))


@blueprint.post("/me/email-confirmation")
@blueprint.output(EmptySchema, status_code=204)
def request_email_confirmation() -> None:
    user = get_current_user()
    if user.email is None:
        raise BusinessRuleError("email_missing", "The profile has no e-mail address.", "email")
    consume_daily_limit("e-mail confirmations", user.id)
    tasks.send_confirmation.delay(str(user.id))


@pages.route("/mail/confirm", methods=["GET", "POST"])
@allow_anonymous
def confirm_email() -> str:
    user = links.get_confirming_user(get_session(), request.args.get("token", ""))
    if request.method != "POST":
        return render_template("mail/form.html", t=Translator(user.locale), topic="confirm")
    links.confirm_email(get_session(), user)
    return render_template("mail/result.html", t=Translator(user.locale), topic="confirmed")


@pages.route("/mail/unsubscribe", methods=["GET", "POST"])
@allow_anonymous
def cancel_subscription() -> str:
    user, preference = links.get_subscription(get_session(), request.args.get("token", ""))
    if request.method != "POST":
        return render_template("mail/form.html", t=Translator(user.locale), topic=f"stop_{preference.name.lower()}")
    links.disable_preference(get_session(), user, preference)
    return render_template("mail/result.html", t=Translator(user.locale), topic="unsubscribed")


@pages.errorhandler(UnauthorizedError)
def render_invalid_link(_error: UnauthorizedError) -> tuple[str, HTTPStatus]:
    t = Translator(*request.accept_languages.values())
    return render_template("mail/result.html", t=t, topic="invalid_link"), HTTPStatus.BAD_REQUEST
