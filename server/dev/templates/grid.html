{% macro render_row(cells, number) %}
<tr id="row-{{ number }}">
  <th scope="row">{{ number }}</th>
  {% for cell in cells %}
  <td style="{{ cell.style }}" title="{{ cell.text }}">
    {%- if cell.link %}<a href="{{ cell.link }}" target="_blank" rel="noreferrer">{{ cell.text }}</a>
    {%- else %}{{ cell.text }}{% endif -%}
  </td>
  {% endfor %}
</tr>
{% endmacro %}

<header>
  <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
    <rect width="32" height="32" rx="7" fill="#16734c" />
    <path d="M8 9h16v14H8zM8 14h16M8 18.5h16M14 9v14" fill="none" stroke="white" stroke-width="1.5" />
  </svg>
  <div>
    <h1>{{ spreadsheet.title }}</h1>
    <small>{{ spreadsheet.owner_email }} · development stand-in for Google Sheets</small>
  </div>
  {% if spreadsheet.is_trashed %}
  <span class="badge trashed">In the trash</span>
  {% else %}
  <span class="badge live">Live</span>
  {% endif %}
</header>

<main>
  <table aria-label="{{ tab.title }}">
    <thead>
      <tr>
        <th style="width: 46px"></th>
        {% for letter, width in columns %}<th style="width: {{ width }}px">{{ letter }}</th>{% endfor %}
      </tr>
      {% for cells in rows[:tab.frozen_row_count] %}{{ render_row(cells, loop.index) }}{% endfor %}
    </thead>
    <tbody>
      {% for cells in rows[tab.frozen_row_count:] %}
      {{ render_row(cells, tab.frozen_row_count + loop.index) }}
      {% endfor %}
    </tbody>
  </table>
  {% if hidden_row_count %}<p>{{ hidden_row_count }} more rows are not shown.</p>{% endif %}

  {% for chart in charts %}
  {% set maximum = chart.groups | map("last") | map("max") | max | default(1, true) %}
  <figure>
    <figcaption>{{ chart.title }}</figcaption>
    <div class="plot">
      {% for label, values in chart.groups %}
      <div class="group">
        <div class="bars">
          {% for value in values %}
          <span title="{{ value }}" style="height: {{ 100 * value / maximum }}%; background: {{ chart.series[loop.index0][1] }}"></span>
          {% endfor %}
        </div>
        <small>{{ label }}</small>
      </div>
      {% endfor %}
    </div>
    <div class="legend">
      {% for name, color in chart.series %}<span><span style="color: {{ color }}">■</span> {{ name }}</span>{% endfor %}
    </div>
  </figure>
  {% endfor %}
</main>

<nav>
  {% for item in spreadsheet.tabs %}
  <a href="#gid={{ item.sheet_id }}" {% if item.sheet_id == tab.sheet_id %}aria-current="page"{% endif %}>{{ item.title }}</a>
  {% endfor %}
</nav>
