from apiflask import APIBlueprint

blueprint = APIBlueprint("schools", __name__)
