/* The pages of stores, items, offers, landmarks and news. */

.cover {
  aspect-ratio: 16 / 10;
  max-height: 340px;
  border-radius: 0;
}
/* At this height the star stays clear of the header that a phone draws over it. */
.cover.tile {
  height: 216px;
  background:
    url('star.svg') center / auto 48% no-repeat,
    url('pattern.svg') center / 48px,
    var(--tint);
}
.cover.tile .icon {
  inset: 39% 0;
  height: 22%;
}
.sheet {
  position: relative;
  display: grid;
  gap: 16px;
  margin-top: -24px;
  padding: 16px var(--gutter) 0;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}
.stack,
.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.sections {
  gap: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
.section-header,
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}
.section-header a {
  margin-block: -9px;
  padding-block: 9px;
  font-weight: 600;
}
.catalogue {
  gap: 20px;
  padding: 8px var(--gutter) 0;
}
.catalogue:has(.price-list) {
  max-width: 680px;
  margin-inline: auto;
}
.authored {
  white-space: pre-line;
  unicode-bidi: plaintext;
}
.open {
  color: var(--success);
}
.closed {
  color: var(--error);
}
.price {
  color: var(--primary);
}
.large {
  font-size: 1.25rem;
}
.rating {
  white-space: nowrap;
}
.rating .icon {
  color: var(--rating);
}
.rating strong {
  color: var(--text);
}
.credit {
  padding-block: 12px;
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
}

.details:not(:has(*)) {
  display: none;
}
.row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}
.row span {
  flex: 1;
}
.row .icon {
  color: var(--secondary);
  font-size: 16px;
}
summary {
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
details[open] summary .icon:last-child {
  rotate: 180deg;
}
dl {
  padding-inline-start: 30px;
  color: var(--secondary);
  font-size: 0.9375rem;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding-block: 2px;
}
dl div:first-child {
  color: var(--text);
  font-weight: 600;
}
dd {
  display: grid;
  margin-inline-start: auto;
  text-align: end;
}

@media (max-width: 759.9px) {
  .has-cover .site-header {
    position: absolute;
    z-index: 1;
  }
}
@media (min-width: 760px) {
  .listing {
    max-width: 680px;
    margin-inline: auto;
    padding-inline: var(--gutter);
  }
  .cover {
    border-radius: 24px;
  }
  .sheet {
    margin-top: 0;
    padding: 24px 0 0;
  }
  .listing:has(.sections) {
    max-width: none;
  }
  .listing:has(.sections) .sheet {
    grid-template-columns: min(23.75rem, 50%) 1fr;
    gap: 48px;
  }
  .sections {
    padding-top: 8px;
    border: 0;
  }
}
