from apiflask import APIBlueprint

blueprint = APIBlueprint("council", __name__)
