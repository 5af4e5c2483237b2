source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16', '>= 1.16.2'

# CocoaPods needs these, and recent Ruby versions no longer include them by default.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
