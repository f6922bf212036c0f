from tests.access.matrix import MEMBERS, access_case


@access_case("POST /audience-size", MEMBERS)
def build_audience_size_query(scenario):
    return {"json": {"classIds": [scenario.placement["classId"]]}}
