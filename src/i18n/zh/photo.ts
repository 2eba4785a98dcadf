import type * as en from '../en';

export const photo: typeof en.photo = {
  label: '照片',
  add: '添加照片',
  replace: '更换照片',
  remove: '移除照片',
  readPrice: '从照片识别',
  chosen: '你选的照片',
  close: '关闭照片',
  reading: '正在识别…',
  onDevice: '只在本机识别，不会上传。',
  tapPrice_one: '点选价格即可填入',
  tapPrice_other: '点选价格即可填入',
  keep: '同时存为心愿照片',
  keepReplaces: '会替换现在的照片。',
  another: '换一张照片',
  noPrice: '没有找到价格。',
  noPriceHelp: '换一张更近、更清晰的照片，或在上方直接输入。',
  priceDenied: '照片权限未开启。请手动输入价格，或在系统设置中允许访问。',
  denied: '照片权限未开启。在系统设置中允许访问后即可添加照片。',
  unreadable: '这张照片打不开，换一张试试。',
  notSaved: {
    title: '照片没能保存',
    message: '可能是存储空间不足，或原图已经不在了。你填写的内容都还在。',
    confirm: '不带照片保存',
  },
};
