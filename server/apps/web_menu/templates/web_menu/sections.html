{% spaceless %}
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
    {% for item_html in section.item_htmls %}{{ item_html }}{% endfor %}
  </section>
  {% empty %}
  <section class="card">
    <h2>{{ texts.empty_menu_title }}</h2>
    <p>{{ texts.empty_menu_message }}</p>
  </section>
  {% endfor %}
</main>
{% if has_allergen_labels %}<footer>{{ texts.allergen_notice }}</footer>{% endif %}
{% endspaceless %}
