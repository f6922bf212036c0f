from werkzeug import Response


def add_security_headers(response: Response) -> Response:
    response.cache_control.no_store = True
    response.headers["Content-Security-Policy"] = "default-src 'self'; frame-ancestors 'none'"
    return response
