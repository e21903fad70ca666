// A picture is a sky and flat shapes, back to front: SVG paths on a sheet of 400 by 300 units.
const PIXELS_PER_UNIT = 5;

const fill = (color, path) => ({ color, path });
const line = (color, width, path) => ({ color, path, width });
const disc = (color, x, y, r) =>
  fill(color, `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`);
const placed = (x, y, scale, shapes) => shapes.map((shape) => ({ ...shape, x, y, scale }));

/** Land or water, from the curve `edge` down to the foot of the sheet. */
const ground = (color, edge) => fill(color, `M0 ${edge}V400H0z`);

const CREAM = '#FFF3D1';
const BARK = '#6B4A36';

const cloud = (x, y, scale, color = '#FFFFFF') =>
  placed(x, y, scale, [
    line(color, 16, 'M-24 0h50'),
    disc(color, -6, -9, 15),
    disc(color, 13, -5, 11),
  ]);

const bird = (x, y, scale, color) =>
  placed(x, y, scale, [line(color, 1.6, 'M-9 0q5-5 9 2q4-7 9-2')]);

const pine = (x, y, scale, color) =>
  placed(x, y, scale, [
    fill(color, 'M0-60l13 22h-6l13 20h-7l13 20H3v9h-6v-9h-23l13-20h-7l13-20h-6z'),
  ]);

const boat = (x, y, scale, color) =>
  placed(x, y, scale, [
    fill('#FFFDF7', 'M-2-78Q-16-34-40-10h38z'),
    fill(color, 'M3-66Q26-40 30-10H3z'),
    fill('#27414F', 'M-44-5h84q-6 16-20 16h-46q-12 0-18-16z'),
  ]);

const balloon = (x, y, scale, color) =>
  placed(x, y, scale, [
    line(BARK, 1, 'M-9 52l3 15M9 52l-3 15'),
    fill(color, 'M-10 54C-22 36-42 22-42-2a42 42 0 0 1 84 0C42 22 22 36 10 54z'),
    fill(CREAM, 'M-4 54C-22 10-24-36 0-44C24-36 22 10 4 54z'),
    fill(BARK, 'M-8 66h16l-2 11h-12z'),
  ]);

const sunflower = (x, y, scale) =>
  placed(x, y, scale, [
    line('#3F6B3A', 4, 'M0 0q-5 60 0 150'),
    fill('#3F6B3A', 'M-2 62q8-24 32-20q-6 24-32 20zM-3 84q-8-24-32-20q6 24 32 20z'),
    ...Array.from({ length: 12 }, (_, petal) => (petal * Math.PI) / 6).map((angle) =>
      line('#F0AE35', 10, `M0 0L${23 * Math.cos(angle)} ${23 * Math.sin(angle)}`),
    ),
    disc(BARK, 0, 0, 13),
  ]);

/** Dots spread evenly, yet with no pattern, over a box. */
const scatter = (color, count, radius, [left, top, width, height]) =>
  Array.from({ length: count }, (_, n) =>
    disc(color, left + ((n * 0.7549) % 1) * width, top + ((n * 0.5698 + 0.4) % 1) * height, radius),
  );

const landscape = (sky, ...shapes) => ({ width: 400, height: 300, sky, shapes: shapes.flat() });
const portrait = (...parts) => ({ ...landscape(...parts), width: 300, height: 400 });

const PICTURES = {
  dawn: landscape(
    '#FBD9A5',
    disc('#FAC98C', 190, 158, 78),
    disc('#F4A259', 190, 158, 48),
    bird(292, 78, 1.2, '#A8653A'),
    bird(322, 98, 0.9, '#A8653A'),
    ground('#8DB8AE', '190C90 150 190 200 280 164S370 150 400 156'),
    ground('#5B9A9E', '176C80 150 150 200 240 208S360 186 400 192'),
    ground('#36707A', '252C110 272 230 214 400 246'),
  ),
  orchard: landscape(
    '#CFE7F3',
    disc('#FFE08A', 150, 96, 32),
    cloud(178, 116, 1),
    ground('#B4D18A', '176C90 146 180 196 400 166'),
    ground('#8CB868', '220C140 226 250 176 400 204'),
    line(BARK, 9, 'M300 208v-70'),
    [disc('#4F8A4B', 300, 102, 42), disc('#4F8A4B', 270, 132, 30), disc('#4F8A4B', 330, 132, 30)],
    scatter('#EE7B63', 9, 4.5, [266, 84, 72, 64]),
    ground('#659B53', '246C110 226 240 280 400 256'),
    scatter('#FFFDF7', 22, 2, [10, 266, 380, 28]),
  ),
  shore: landscape(
    '#BFE3EA',
    disc(CREAM, 160, 82, 34),
    bird(236, 56, 1, '#4A7C8C'),
    ground('#3D9BB8', '140H400'),
    boat(84, 142, 0.36, '#F0AE35'),
    ground('#6FBFCF', '180C100 164 200 192 400 166'),
    ground('#FFFDF7', '218C120 232 220 184 400 190'),
    ground('#F2DBAE', '226C120 240 220 192 400 198'),
    line('#E4C68F', 12, 'M246 244h84'),
    line(BARK, 3, 'M282 242l16-116'),
    fill('#EE7B63', 'M234 156Q252 112 299 118Q344 126 352 174z'),
    fill('#FFFDF7', 'M273 162Q280 128 299 118Q314 134 313 168z'),
  ),
  kite: portrait(
    '#FFE2B3',
    disc('#F4A259', 70, 286, 44),
    cloud(66, 110, 1.2, '#FFF6E2'),
    cloud(246, 236, 0.9, '#FFF6E2'),
    ground('#9DBE9A', '290C90 310 190 262 300 284'),
    line(BARK, 0.8, 'M186 160Q170 270 108 334'),
    line('#C9573F', 2, 'M172 208c-8 22 26 20 20 42s18 20 22 30'),
    fill('#EE7B63', 'M198 120l26 52l-52 36l-22-60z'),
    fill('#FFFDF7', 'M198 120l-12 40l38 12zM186 160l-14 48l-22-60z'),
    ground('#6C9F86', '338C90 306 190 346 300 326'),
    ground('#467A68', '366C120 392 210 350 300 368'),
  ),
  lake: landscape(
    '#F9CF9F',
    disc(CREAM, 254, 122, 46),
    bird(150, 66, 1, '#A8653A'),
    bird(176, 82, 0.75, '#A8653A'),
    ground('#DDA984', '132C50 104 110 130 170 156S330 150 400 128'),
    ground('#4F8FA3', '166C110 138 240 184 400 152'),
    line('#A9CBCB', 3, 'M222 180h64M236 192h40M248 204h16'),
    boat(118, 186, 0.78, '#EE7B63'),
    ground('#28566A', '232C130 176 270 274 400 214'),
  ),
  camp: landscape(
    '#2F3A66',
    scatter(CREAM, 44, 1, [6, 6, 388, 150]),
    [disc(CREAM, 290, 72, 24), disc('#2F3A66', 301, 64, 21)],
    ground('#4A5488', '170L70 118l66 50l76-62l96 76l50-34l42 26'),
    ground('#27474F', '212C130 190 260 200 400 216'),
    pine(62, 208, 1.5, '#19333B'),
    pine(338, 214, 1.2, '#19333B'),
    pine(374, 222, 0.85, '#19333B'),
    fill('#E0902F', 'M184 148h52l48 80H184z'),
    fill('#F4C567', 'M184 148l48 80h-96z'),
    fill('#8A4B24', 'M184 178l18 50h-36z'),
  ),
  lighthouse: landscape(
    '#F6B7A0',
    disc(CREAM, 150, 160, 44),
    cloud(190, 84, 1, '#FBD5C4'),
    ground('#8A5A83', '176H400'),
    line('#D9A5A8', 3, 'M118 188h64M134 200h34'),
    fill('#FFFDF7', 'M284 96h22l9 96h-40z'),
    fill('#C9573F', 'M282 118h26l2 20h-30zM278 158h34l2 20h-38zM281 80l14-14l14 14z'),
    fill('#FFE08A', 'M286 80h18v14h-18z'),
    line('#4B3358', 3, 'M280 95h30'),
    ground('#4B3358', '272C150 280 200 190 280 186S370 190 400 200'),
  ),
  regatta: landscape(
    '#CDE8EE',
    disc('#FFE08A', 320, 70, 28),
    cloud(130, 70, 1.1),
    ground('#6FBFCF', '170C120 160 260 178 400 166'),
    boat(312, 178, 0.55, '#EE7B63'),
    boat(70, 176, 0.42, '#9B8AE0'),
    boat(190, 204, 1.35, '#F0AE35'),
    ground('#3D9BB8', '216q50-16 100 0t100 0t100 0t100 0'),
    ground('#27708F', '258q50 16 100 0t100 0t100 0t100 0'),
  ),
  sunflowers: landscape(
    '#D6EAF0',
    cloud(330, 62, 1),
    ground('#CBD98F', '196C120 170 260 204 400 180'),
    sunflower(110, 150, 1),
    sunflower(206, 106, 1.4),
    sunflower(300, 160, 0.9),
    ground('#7FAE5E', '256C120 236 260 272 400 248'),
  ),
  balloons: portrait(
    '#DCD3F2',
    disc(CREAM, 90, 312, 50),
    cloud(236, 84, 1, '#F3EEFC'),
    balloon(164, 176, 1.2, '#EE7B63'),
    balloon(62, 104, 0.5, '#3FB0A6'),
    balloon(250, 262, 0.34, '#F0AE35'),
    ground('#A596D6', '318C80 330 180 288 300 316'),
    ground('#6C5CA8', '350C100 326 190 380 300 352'),
  ),
  peaks: landscape(
    '#FCE3C0',
    disc('#F4A259', 290, 104, 34),
    ground('#9DB4C4', '190L64 130l60 50l190-50l86 50'),
    ground('#6687A0', '240L186 66L380 240H400'),
    fill('#FFFDF7', 'M186 66l44 39.5l-24-5l-16 16l-16-17l-30 6z'),
    ground('#4C7F6C', '222C120 196 260 240 400 208'),
    pine(56, 232, 1.1, '#2C574B'),
    pine(92, 242, 0.8, '#2C574B'),
    pine(342, 236, 1, '#2C574B'),
  ),
};

/** Draws one of the pictures above, and gives it as a JPEG in base64. */
export function drawPicture(name) {
  const { width, height, sky, shapes } = PICTURES[name];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * PIXELS_PER_UNIT,
    height: height * PIXELS_PER_UNIT,
  });
  const pen = canvas.getContext('2d');
  for (const { x = 0, y = 0, scale = 1, ...shape } of [ground(sky, '0H400'), ...shapes]) {
    pen.setTransform(new DOMMatrix().scale(PIXELS_PER_UNIT).translate(x, y).scale(scale));
    Object.assign(pen, { fillStyle: shape.color, strokeStyle: shape.color, lineCap: 'round' });
    if (shape.width) {
      pen.lineWidth = shape.width;
      pen.stroke(new Path2D(shape.path));
    } else {
      pen.fill(new Path2D(shape.path));
    }
  }
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
}
