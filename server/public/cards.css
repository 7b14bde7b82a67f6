/* The cards, notices, chips and grids of the listing pages. */
.card {
  padding: 12px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}
.media-link {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
}
.media-link > div {
  flex: 1;
}
.thumbnail {
  flex: none;
  width: 64px;
  aspect-ratio: 1;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.9375rem;
}
.notice > .icon {
  font-size: 20px;
}
.notice p,
.review header p {
  display: grid;
  flex: 1 1 7rem;
  color: var(--text);
  line-height: 1.5;
}
.special-hours {
  background: var(--landmark-container);
  color: var(--landmark);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  list-style: none;
}
.chips li {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--muted);
  font-size: 0.8125rem;
}
.chips .halal {
  background: var(--success-container);
  color: var(--success);
  font-weight: 600;
}
.button.outlined {
  min-height: 44px;
  border: 1px solid var(--divider);
  border-radius: 99px;
  background: none;
  font-size: 0.875rem;
}
.button.outlined .icon {
  color: var(--primary);
}

.item-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(6.25rem, 15vw, 10rem), 1fr));
  gap: 16px 10px;
  font-size: 0.875rem;
  line-height: 1.5;
}
.item-grid a {
  color: inherit;
}
.item-title {
  display: -webkit-box;
  margin-top: 6px;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  text-align: left;
}
/* A title has its own direction, which places its ellipsis, but is aligned with its price. */
html[dir='rtl'] .item-title {
  text-align: right;
}

.price-list a {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 16px;
  padding-block: 12px;
  color: inherit;
  font-size: 0.9375rem;
  line-height: 1.5;
}
.price-list a + a {
  border-top: 1px solid var(--divider);
}
.price-list span {
  flex: 1 1 9rem;
}

.review header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.review .rating {
  font-size: 0.8125rem;
}
.rating .unearned .icon {
  color: var(--divider);
}
.avatar {
  display: grid;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
}
.reply {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--muted);
  font-size: 0.875rem;
}
