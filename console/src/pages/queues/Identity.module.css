.alone {
  display: grid;
  gap: 16px;
  padding: 0 16px 16px;
}

.submission {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}
.submission > dl {
  flex: 1 1 290px;
}
.photos {
  display: grid;
  flex: 3 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 8px 16px;
}
.photos:has([data-large="true"]) {
  flex-basis: 100%;
}

.photo {
  margin: 0;
}
.photo[data-large="true"] {
  grid-column: 1 / -1;
}

.frame {
  position: relative;
  aspect-ratio: 8 / 5;
  border-radius: 10px;
  background: var(--tare-soft);
  container-type: size;
  overflow: clip;
}
[data-large="true"] > .frame {
  aspect-ratio: 1;
}
.frame img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}
.frame img:is([data-turns="1"], [data-turns="3"]) {
  width: 100cqh;
  height: 100cqw;
}
.frame img[data-turns="1"] {
  rotate: 90deg;
}
.frame img[data-turns="2"] {
  rotate: 180deg;
}
.frame img[data-turns="3"] {
  rotate: 270deg;
}
