{#- Mail clients ignore style sheets, so the styles are inline. -#}
<!doctype html>
<html lang="{{ t.language }}" dir="{{ t.direction }}">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>{{ subject }}</title>
	</head>
	<body style="margin: 0; background: #eef2fd">
		<div dir="{{ t.direction }}" style="max-width: 480px; margin: 0 auto; padding: 32px 16px; color: #1e2540; font: 16px/1.45 Nunito, system-ui, Arial, sans-serif">
			<p style="margin: 0 8px 12px; color: #c2255f; font-size: 22px; font-weight: 800">Ransel</p>
			<div style="padding: 24px; border-radius: 20px; background: #ffffff">
				<h1 style="margin: 0 0 8px; font-size: 22px; line-height: 1.25">{{ subject }}</h1>
				<p style="margin: 0 0 16px">{{ introduction }}</p>
				{% if confirmation_url %}
				<a href="{{ confirmation_url }}" style="display: block; padding: 14px 24px; border-radius: 18px; background: #c2255f; color: #ffffff; font-weight: 800; text-align: center; text-decoration: none">{{ t("mail.confirm_button") }}</a>
				{% else %}
				<table style="width: 100%; border-collapse: collapse">
					{% for label_key, value in rows %}
					<tr style="border-top: 1px solid #e0e5f4">
						<td style="padding: 12px 0; padding-inline-end: 12px">{{ t(label_key) }}</td>
						<td style="padding: 12px 0; font-weight: 800; text-align: end; white-space: nowrap"><span dir="ltr">{{ value }}</span></td>
					</tr>
					{% endfor %}
				</table>
				{% endif %}
			</div>
			<p style="margin: 16px 8px 0; color: #5a6482; font-size: 14px">
				{% if confirmation_url %}
				{{ t("mail.confirmation_note") }}
				{% else %}
				{{ t("mail.privacy_note") }}
				<a href="{{ unsubscribe_url }}" style="color: #5a6482">{{ t("mail.unsubscribe") }}</a>
				{% endif %}
			</p>
		</div>
	</body>
</html>
