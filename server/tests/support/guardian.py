class Guardian:
    """A signed-in user's phone: an HTTP client, and the entities that it has synced."""

    app = None

    def __init__(self, user_id, token):
        self.id = str(user_id)
        self.token = token
        self.cursor = ""
        self.entities = {}
        # The body of every response, for asserting that a value never reached this user.
        self.received_bytes = b""

    def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        response = self.app.test_client().open(path, method=method, json=json, headers=headers, **options)
        self.received_bytes += response.get_data()
        return response

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def sync(self):
        """Apply pages as the app does until none is left, and return them."""
        pages = []
        while not pages or pages[-1]["hasMore"]:
            pages.append(self.sync_page())
        return pages

    def sync_page(self):
        page = expect_success(self.get("/sync", query_string={"since": self.cursor}))
        if page["isReset"]:
            self.entities = {}
        for reference in page["removedEntities"]:
            self.entities.pop((reference["type"], reference["id"]), None)
        self.entities |= {(entity["type"], entity["id"]): entity for entity in page["entities"]}
        self.cursor = page["cursor"]
        return page

    def list_entities(self, entity_type, **expected_fields):
        """Sync, and return the stored entities of `entity_type` that have `expected_fields`."""
        self.sync()
        return [
            entity
            for entity in self.entities.values()
            if entity["type"] == entity_type and all(entity[key] == value for key, value in expected_fields.items())
        ]

    def get_entity(self, entity_type, **expected_fields):
        (entity,) = self.list_entities(entity_type, **expected_fields)
        return entity

    def create_second_device(self):
        return Guardian(self.id, self.token)


def expect_success(response):
    assert response.status_code < 300, response.text
    return response.get_json(silent=True)


def get_error(response):
    """Return the status and code, for `assert get_error(response) == (422, "task_full")`."""
    return response.status_code, response.json.get("code")
