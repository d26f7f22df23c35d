from django.db import models


class MenuKind(models.TextChoices):
    PRODUCT = "product"
    SERVICE = "service"
    CATALOG = "catalog"


class Course(models.TextChoices):
    """A section's role in a meal. The meal helper never suggests from `OTHER`."""

    MAIN = "main"
    SNACK = "snack"
    DRINK = "drink"
    DESSERT = "dessert"
    OTHER = "other"


class Allergen(models.TextChoices):
    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    PEANUTS = "peanuts"
    SOY = "soy"
    MILK = "milk"
    TREE_NUTS = "tree_nuts"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITES = "sulphites"
    LUPIN = "lupin"
    MOLLUSCS = "molluscs"


class DietTag(models.TextChoices):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    SPICY = "spicy"
    SUGAR_FREE = "sugar_free"
    LOCAL = "local"
