from apiflask import APIBlueprint

blueprint = APIBlueprint("photos", __name__)
