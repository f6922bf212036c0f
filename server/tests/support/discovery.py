from importlib import import_module
from pkgutil import iter_modules


def import_submodules(package_name):
    for module in iter_modules(import_module(package_name).__path__):
        import_module(f"{package_name}.{module.name}")
