from django.db import models


class Interest(models.TextChoices):
    COFFEE = "coffee"
    LOCAL_FOOD = "local_food"
    BREAKFAST = "breakfast"
    DESSERTS = "desserts"
    WORLD_FOOD = "world_food"
    NIGHTLIFE = "nightlife"
    MUSIC = "music"
    ART = "art"
    HISTORY = "history"
    NATURE = "nature"
    BOOKS = "books"
    SHOPPING = "shopping"
    SELF_CARE = "self_care"
    WORKSHOPS = "workshops"
    FAMILY = "family"
