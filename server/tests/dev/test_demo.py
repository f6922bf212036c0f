from dev.demo.seed import seed_demo
from dev.logins import sign_in_by_name
from tests.support.guardian import Guardian


def test_seeding_twice_gives_the_first_login_one_full_class_list(app, session):
    with app.app_context():
        seed_demo()
        seed_demo()
        ingrid = Guardian(None, sign_in_by_name(session, "Ingrid Solheim").token)
    session.commit()

    class_id = ingrid.get_entity("class", label="3A")["id"]
    assert sum(class_id in child["classIds"] for child in ingrid.list_entities("child")) == 24
    assert ingrid.get_entity("placementRequest", status="pending")["childName"] == "Yusuf Warsame"
