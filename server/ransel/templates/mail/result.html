{% extends "page.html" %}
{% block title %}{{ t("mail." ~ topic ~ "_title") }}{% endblock %}
{% block content %}
<p class="lead">{{ t("mail." ~ topic ~ "_text") }}</p>
{% endblock %}
