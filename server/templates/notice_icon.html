<svg class="notice-icon" viewBox="0 0 128 128" aria-hidden="true">
  <circle cx="64" cy="64" r="64" opacity="0.45"/>
  <circle cx="64" cy="64" r="46"/>
  <g fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round">
    <circle cx="64" cy="64" r="20"/>
    <path d="M64 54v11M64 74v.01"/>
  </g>
</svg>
