import type * as en from '../en';

export const settings: typeof en.settings = {
  groups: {
    money: '我的收支',
    reminders: '提醒与小组件',
    display: '显示',
    data: '数据',
    about: '关于',
  },
  profileNote: '收入、余额、币种和大额门槛',
  substitutesNote: '用来换算价格的日常消费',
  budgetsNote: '每月预算和攒钱目标',
  pro: {
    title: 'Afterwant Pro',
    offer: '解锁全部场景，或恢复购买',
    active: '已开通，全部场景均已解锁',
  },
  notifications: {
    title: '通知',
    note: '冷静期结束和购后回访时提醒你',
    denied: '系统已关闭 Afterwant 的通知，提醒会改在心愿单里显示。',
  },
  hideWidgetAmount: {title: '隐藏小组件金额', note: '小组件只显示放弃了几件'},
  system: '跟随系统',
  appearance: {title: '外观', light: '浅色', dark: '深色'},
  language: '语言',
  backup: {title: '备份与恢复', note: '留一份副本，或迁移到新手机'},
  privacy: {title: '隐私', note: '数据只保存在本机，不上传、不收集'},
  terms: '使用条款',
  version: '版本 {{version}}',
  deleteNamed: '删除「{{name}}」？',
  deleteAll: {
    action: '删除全部数据',
    title: '删除全部数据？',
    message:
      '本机上的心愿、照片、个人资料、预算、目标、已保存的场景和提醒都会被删除，且无法撤销。已购买的 Pro 和场景包会保留。',
    confirm: '全部删除',
    done: '已删除全部数据。',
    failed: '无法写入手机存储，数据没有被删除，请重试。',
  },
};
