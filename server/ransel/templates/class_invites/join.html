{% extends "page.html" %}
{% block title %}{{ t("class_invite.title", class_name=invite.school_class.label) }}{% endblock %}
{% block content %}
<p class="lead">
	<strong>{{ invite.school_class.school.name }}</strong><br />
	{{ t("class_invite.introduction") }}
</p>
<a class="button" href="ransel://join?code={{ invite.code }}">{{ t("class_invite.open_app") }}</a>
<section class="card instructions">
	<h2>{{ t("class_invite.no_app_title") }}</h2>
	<p>{{ t("class_invite.no_app_message") }}</p>
	<p class="code" dir="ltr" translate="no">{{ formatted_code }}</p>
</section>
<p class="note">{{ t("class_invite.approval") }}</p>
{% endblock %}
