{% extends "mail/result.html" %}
{% block content %}
{{ super() }}
<form method="post">
	<button class="button" type="submit">{{ t("mail." ~ topic ~ "_button") }}</button>
</form>
{% endblock %}
