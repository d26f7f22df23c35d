{% extends "web/base.html" %}

{% block title %}{{ venue_name }} · {{ texts.menu }}{% endblock %}

{% block head %}
<meta property="og:title" content="{{ venue_name }} · {{ texts.menu }}">
{% if table_label %}<meta name="robots" content="noindex">{% endif %}
<style>{% include "web_menu/menu.css" %}</style>
{% endblock %}

{% block body %}{% spaceless %}
<div class="page">
  <header>
    <div class="toolbar">
      {% include "web/brand.html" %}
      <a class="chip" href="?lang={{ other_language }}" lang="{{ other_language }}">{{ texts.other_language }}</a>
    </div>
    <h1>{{ venue_name }}</h1>
    <p class="secondary">{% if table_label %}<b>{{ table_label }}</b>{% if prices_updated %} · {% endif %}{% endif %}{{ prices_updated }}</p>
    <a class="banner" href="{{ app_url }}"><b>{{ texts.open_in_app }}</b>{{ texts.app_benefits }}</a>
  </header>
  {% if sections|length > 1 %}
  <nav aria-label="{{ texts.sections }}">
    {% for section in sections %}
    <a class="chip" href="#section-{{ forloop.counter }}">{{ section.name }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  <main>
    {% for section in sections %}
    <section id="section-{{ forloop.counter }}">
      <h2>{{ section.name }}</h2>
      {% for item in section.items %}{% include "web_menu/item.html" %}{% endfor %}
    </section>
    {% empty %}
    <section class="card">
      <h2>{{ texts.empty_menu_title }}</h2>
      <p>{{ texts.empty_menu_message }}</p>
    </section>
    {% endfor %}
  </main>
  {% if has_allergen_labels %}<footer>{{ texts.allergen_notice }}</footer>{% endif %}
</div>
{% endspaceless %}{% endblock %}
