@font-face {
	font-family: Nunito;
	font-weight: 400;
	font-display: swap;
	src: url("fonts/nunito-400.woff2") format("woff2");
}

@font-face {
	font-family: Nunito;
	font-weight: 800;
	font-display: swap;
	src: url("fonts/nunito-800.woff2") format("woff2");
}

:root {
	color-scheme: light dark;
	--background: #eef2fd;
	--surface: #ffffff;
	--border: #e0e5f4;
	--text: #1e2540;
	--muted: #5a6482;
	--primary: #c2255f;
	--primary-tint: #ffe8f0;
	--on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
	:root {
		--background: #12152a;
		--surface: #1d2240;
		--border: #2e3559;
		--text: #f1f3fc;
		--muted: #a6aecb;
		--primary: #ff8fb5;
		--primary-tint: #47233c;
		--on-primary: #3a0a1e;
	}
}

* {
	box-sizing: border-box;
}

body {
	margin: 0;
	background: var(--background);
	color: var(--text);
	font-family: Nunito, system-ui, sans-serif;
	line-height: 1.45;
	overflow-wrap: anywhere;
}

main {
	max-width: 30rem;
	margin: 0 auto;
	padding: 32px 16px;
}

h1 {
	margin: 12px 0 8px;
	font-size: 1.75rem;
	font-weight: 800;
	line-height: 1.2;
	text-align: center;
}

h2 {
	margin: 24px 4px 8px;
	font-size: 1.125rem;
	font-weight: 800;
}

a {
	color: var(--primary);
}

button,
input {
	border: 0;
	font: inherit;
}

label {
	font-size: 0.875rem;
	font-weight: 800;
}

input {
	width: 100%;
	min-height: 48px;
	margin-top: 4px;
	padding: 0 16px;
	border-radius: 16px;
	background: var(--background);
	color: inherit;
}

:focus-visible {
	outline: 2px solid var(--primary);
	outline-offset: 2px;
}

.logo {
	display: block;
	width: 128px;
	height: 128px;
	margin: 0 auto;
}

.lead,
.note {
	margin: 0 16px 24px;
	color: var(--muted);
	text-align: center;
}

.note {
	margin: 24px 16px 0;
	font-size: 0.875rem;
}

.card {
	margin-top: 12px;
	padding: 16px;
	border: 1px solid var(--border);
	border-radius: 24px;
	background: var(--surface);
}

.option {
	display: flex;
	align-items: center;
	gap: 12px;
	width: 100%;
	color: inherit;
	text-align: start;
	text-decoration: none;
	cursor: pointer;
}

.option span {
	flex: 1;
}

.option strong {
	display: block;
	font-size: 1.125rem;
	font-weight: 800;
}

.option small {
	color: var(--muted);
	font-size: 0.875rem;
}

.icon {
	flex: none;
	width: 20px;
	fill: none;
	stroke: var(--muted);
	stroke-width: 2;
	stroke-linecap: round;
	stroke-linejoin: round;
}

.icon.tile {
	width: 48px;
	padding: 12px;
	border-radius: 16px;
	background: var(--primary-tint);
	stroke: var(--primary);
}

[dir="rtl"] .icon:not(.tile) {
	transform: scaleX(-1);
}

.button {
	display: block;
	width: 100%;
	margin-top: 12px;
	padding: 14px 24px;
	border-radius: 18px;
	background: var(--primary);
	color: var(--on-primary);
	font-weight: 800;
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}

.button.plain {
	background: none;
	color: var(--primary);
}

.button:active,
.option:active {
	opacity: 0.7;
}

.instructions {
	margin-top: 24px;
	text-align: center;
}

.instructions h2 {
	margin: 0;
}

.instructions p {
	margin: 8px 0 0;
}

.code {
	padding: 8px;
	border-radius: 16px;
	background: var(--primary-tint);
	color: var(--primary);
	font-size: 1.75rem;
	font-weight: 800;
	letter-spacing: 2px;
	user-select: all;
}
