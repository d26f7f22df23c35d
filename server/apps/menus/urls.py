from django.urls import include, path

from apps.menus.views import editor, public, repricing

editor_patterns = [
    path("menu", editor.EditorMenuView.as_view()),
    path("menu/preview", editor.MenuPreviewView.as_view()),
    path("menu/meal-helper", editor.MealHelperSwitchView.as_view()),
    path("menu/section-order", editor.SectionOrderView.as_view()),
    path("menu/sections", editor.SectionListView.as_view()),
    path("menu/sections/<id:section_id>", editor.SectionView.as_view()),
    path("menu/sections/<id:section_id>/item-order", editor.ItemOrderView.as_view()),
    path("menu/items", editor.ItemListView.as_view()),
    path("menu/items/<id:item_id>", editor.ItemView.as_view()),
    path("menu/sizes/<id:size_id>/sold-out", editor.SoldOutView.as_view()),
    path("menu/combos", editor.ComboListView.as_view()),
    path("menu/combos/<id:combo_id>", editor.ComboView.as_view()),
    path("menu/repricing-preview", repricing.RepricingPreviewView.as_view()),
    path("menu/repricings", repricing.RepricingListView.as_view()),
    path("menu/repricings/<id:repricing_id>/undo", repricing.RepricingUndoView.as_view()),
]

urlpatterns = [
    path("table-codes/<str:code>/menu", public.TableMenuView.as_view()),
    path("venues/<id:venue_id>/menu", public.VenueMenuView.as_view()),
    path("businesses/<id:business_id>/", include(editor_patterns)),
]
