from apiflask import APIBlueprint

blueprint = APIBlueprint("announcements", __name__)
