{% extends "page.html" %}
{% block title %}Test logins{% endblock %}
{% block content %}
<p class="lead">This page replaces {{ provider_name }} during development.</p>
<form method="post">
	{% for name, description in logins.items() %}
	<button class="card option" name="name" value="{{ name }}">
		<span><strong>{{ name }}</strong> <small>{{ description }}</small></span>
		<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M9 5l7 7-7 7" /></svg>
	</button>
	{% endfor %}
</form>
<h2>New or other user</h2>
<form class="card" method="post">
	<label for="name">Full name</label>
	<input id="name" name="name" autocomplete="off" maxlength="200" pattern=".*\S.*" required />
	<button class="button">Sign in</button>
</form>
<form method="post"><button class="button plain">Cancel</button></form>
{% endblock %}
