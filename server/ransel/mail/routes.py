from apiflask import APIBlueprint

blueprint = APIBlueprint("mail", __name__)
