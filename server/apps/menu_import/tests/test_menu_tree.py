from unittest.mock import patch

import pytest

from apps.menu_import.menu_tree import SectionNode, load_menu_tree
from apps.menus.tests.factories import MenuSectionFactory, MenuSizeFactory


@pytest.mark.django_db
def test_section_added_between_the_queries_is_left_out():
    section = MenuSectionFactory()

    def add_concurrent_section(loaded_section):
        MenuSizeFactory(item__business=section.business)
        return SectionNode(loaded_section)

    with patch("apps.menu_import.menu_tree.SectionNode", add_concurrent_section):
        tree = load_menu_tree(section.business_id)

    assert [node.section for node in tree] == [section]
