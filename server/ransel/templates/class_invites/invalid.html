{% extends "page.html" %}
{% block title %}{{ t("class_invite.invalid_title") }}{% endblock %}
{% block content %}
<p class="lead">{{ t("class_invite.invalid_message") }}</p>
<a class="button" href="ransel://">{{ t("class_invite.open_app") }}</a>
{% endblock %}
