{% extends "page.html" %}
{% block title %}{{ t("auth.error_title") }}{% endblock %}
{% block content %}
<p class="lead">{{ t("auth." ~ error_code) }}</p>
<p class="note">{{ t("auth.error_code", code=error_code) }}</p>
{% endblock %}
