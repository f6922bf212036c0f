{% extends "page.html" %}
{% block title %}{{ t("auth.title") }}{% endblock %}
{% block content %}
<p class="lead">{{ t("auth.introduction") }}</p>
{% for provider, url in provider_urls.items() %}
<a class="card option" href="{{ url }}">
	<svg class="icon tile" viewBox="0 0 24 24" aria-hidden="true">
		{% if provider == "vipps" %}
		<rect x="6" y="2" width="12" height="20" rx="3" /><path d="M11 18h2" />
		{% else %}
		<path d="M12 2l8 3v6c0 5-3 9-8 11-5-2-8-6-8-11V5zM8.5 12l2.5 2.5 4.5-5" />
		{% endif %}
	</svg>
	<span>
		<strong>{{ t("auth." ~ provider) }}</strong>
		<small>{{ t("auth." ~ provider ~ "_hint") }}</small>
	</span>
	<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M9 5l7 7-7 7" /></svg>
</a>
{% endfor %}
<p class="note">{{ t("auth.returning_user") }}</p>
<a class="button plain" href="{{ cancel_url }}">{{ t("auth.cancel") }}</a>
{% endblock %}
