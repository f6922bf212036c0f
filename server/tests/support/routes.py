def list_http_routes(app):
    """Return each route as a method and a rule, such as "DELETE /events/<uuid:event_id>"."""
    return {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        # The socket needs a real server, so tests/realtime/ and benchmarks/sockets.py cover it.
        if rule.endpoint != "static" and not rule.websocket
    }
