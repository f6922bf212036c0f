<!doctype html>
<html lang="{{ t.language }}" dir="{{ t.direction }}">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="referrer" content="no-referrer" />
		<title>{% block title %}{% endblock %} · Ransel</title>
		<link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
		<link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}" />
	</head>
	<body>
		<main>
			<img class="logo" src="{{ url_for('static', filename='logo.svg') }}" alt="" />
			<h1>{{ self.title() }}</h1>
			{% block content %}{% endblock %}
		</main>
	</body>
</html>
