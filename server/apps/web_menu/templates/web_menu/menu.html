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
  {{ sections_html }}
</div>
{% endspaceless %}{% endblock %}
